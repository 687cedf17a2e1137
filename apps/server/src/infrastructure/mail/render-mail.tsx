import { renderToStaticMarkup } from 'react-dom/server';
import type { MailMessage } from '../../interfaces/mailer';

/** Every field is plain text; the HTML part escapes it. */
export interface MailContent {
  to: string;
  subject: string;
  paragraphs: string[];
  action?: { label: string; url: string };
  replyTo?: string;
}

const bodyStyle = {
  maxWidth: 560,
  margin: '0 auto',
  padding: 24,
  color: '#14171F',
  font: '15px/22px Inter, system-ui, sans-serif',
};

const buttonStyle = {
  display: 'inline-block',
  padding: '11px 16px',
  borderRadius: 8,
  background: '#2650D4',
  color: '#FFFFFF',
  textDecoration: 'none',
};

export function renderMail({ paragraphs, action, ...headers }: MailContent): MailMessage {
  const markup = renderToStaticMarkup(
    <html lang="en">
      <body style={bodyStyle}>
        <h1 style={{ fontSize: 17 }}>{headers.subject}</h1>
        {paragraphs.map((paragraph, index) => (
          <p key={index} style={{ whiteSpace: 'pre-wrap' }}>
            {paragraph}
          </p>
        ))}
        {action && (
          <a href={action.url} style={buttonStyle}>
            {action.label}
          </a>
        )}
        <p style={{ color: '#5B6372', fontSize: 12 }}>Domain Manager</p>
      </body>
    </html>,
  );
  const actionLines = action ? [`${action.label}: ${action.url}`] : [];
  return {
    ...headers,
    text: [...paragraphs, ...actionLines].join('\n\n'),
    html: `<!doctype html>${markup}`,
  };
}
