import type { ErrorTexts } from './errorText';

export const SLURM_ERROR_TEXTS = {
  slurmUnavailable: {
    title: 'Slurm does not answer',
    message: 'Its controller is busy or down. The app asks less often until it is back.',
  },
  slurmStepRefused: {
    title: 'Slurm did not let the app into this job',
    message: 'The site may forbid extra steps in a job, or the job has just ended.',
  },
  slurmStepEnded: {
    title: 'The job may have ended',
    message: 'The readings from inside it have stopped.',
  },
} satisfies ErrorTexts;
