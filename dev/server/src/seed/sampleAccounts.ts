/** The only test logins. Like any account, they sign in with a code, which the dev inbox prints. */
export const SAMPLE_ACCOUNTS = {
  walker: { email: 'walker@example.com', displayName: 'Sample Walker', isModerator: false },
  cyclist: { email: 'cyclist@example.com', displayName: 'Sample Cyclist', isModerator: false },
  driver: { email: 'driver@example.com', displayName: 'Sample Driver', isModerator: false },
  explorer: { email: 'explorer@example.com', displayName: 'Sample Explorer', isModerator: false },
};

/** Created last, so its presence shows that the seed has finished. */
export const SAMPLE_MODERATOR = {
  email: 'moderator@example.com',
  displayName: 'Sample Moderator',
  isModerator: true,
};
