/** The device's clock setting: "9:40 PM" or "21:40". */
export type HourCycle = 12 | 24;
