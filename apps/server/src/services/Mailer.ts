export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects when the mail server does not accept `mail`. */
  sendMail: (mail: Mail) => Promise<void>;
}
