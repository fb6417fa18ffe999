/** What a message can name. Only a connection error has the fields of its hop. */
export interface ErrorParameters {
  /** The error's technical message. */
  cause: string;
  address?: string;
  host?: string;
  username?: string;
}

export interface ErrorText {
  title: string;
  /** Complete without the title, since notices show only this. */
  message: string | ((parameters: ErrorParameters) => string);
}

/** A feature's own codes. A key here is what makes a string an `ErrorCode`. */
export type ErrorTexts = Record<string, ErrorText>;

/** A feature's wording for codes that another file declares. */
export type ErrorOverrides = Record<string, Partial<ErrorText>>;
