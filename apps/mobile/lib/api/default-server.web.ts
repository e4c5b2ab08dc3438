/** Each server serves its own copy of the web app, and answers no other origin. */
export const defaultServerUrl: string = window.location.origin;
