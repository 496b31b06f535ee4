export const JOB_REFUSAL_MESSAGES = {
  JOB_COMPLETED: 'That job is completed – reopen it to change it',
  JOB_NOT_FOUND: 'That job has been deleted',
};
