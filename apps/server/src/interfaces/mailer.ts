export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
  replyTo?: string;
}

export interface Mailer {
  /** Rejects when a later attempt can succeed. */
  sendMail(message: MailMessage): Promise<'accepted' | 'refused'>;
}
