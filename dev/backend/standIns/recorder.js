const KEPT = 500;

/** Stands in for the SMS gateway or the mail server: keeps what was sent, newest first. */
export function createRecorder() {
  const sent = [];
  return {
    sent,
    async send(message) {
      sent.unshift(message);
      sent.splice(KEPT);
    },
  };
}
