import { MAX_MESSAGE_LENGTH } from '@domain-manager/core/inquiries/inquiry-message';
import { splitName, toDisplayName } from '@domain-manager/core/names/display-name';
import type { InputHTMLAttributes, ReactNode } from 'react';
import { renderPage } from '../../public-pages/page-frame';
import type { FormState } from '../forms';
import { BUYER_PAGE_STYLES } from './buyer-page-styles';

interface BuyerPageOptions {
  title: string;
  /** In punycode. */
  name?: string;
  /** Reloads the page, which has no script, while a payment is being confirmed. */
  refreshes?: boolean;
}

export function renderBuyerPage(
  { title, name, refreshes }: BuyerPageOptions,
  content: ReactNode,
): string {
  const displayName = name && toDisplayName(name);
  const { label, tld } = splitName(displayName ?? '');
  return renderPage({
    title: displayName ? `${title} · ${displayName}` : title,
    css: `h1{--length:${(displayName ?? title).length}}${BUYER_PAGE_STYLES}`,
    head: refreshes && <meta httpEquiv="refresh" content="2" />,
    children: (
      <main>
        {name ? (
          <header>
            <p className="eyebrow">{title}</p>
            <h1>
              {label}
              <span className="secondary">.{tld}</span>
            </h1>
            {displayName !== name && <small>{name}</small>}
          </header>
        ) : (
          <h1>{title}</h1>
        )}
        {content}
        <small>Domain Manager takes the payment and delivers the name.</small>
      </main>
    ),
  });
}

export function Notice({
  tone,
  children,
}: {
  tone?: 'success' | 'error';
  children: ReactNode;
}): ReactNode {
  if (!children) return null;
  return (
    <p className={`notice ${tone ?? ''}`} role={tone === 'error' ? 'alert' : 'status'}>
      {children}
    </p>
  );
}

export function Detail({
  label,
  isTotal,
  children,
}: {
  label: string;
  isTotal?: boolean;
  children: ReactNode;
}): ReactNode {
  return (
    <div className="row">
      <dt>{label}</dt>
      <dd className={isTotal ? 'amount' : undefined}>{children}</dd>
    </div>
  );
}

interface FieldProps extends Omit<InputHTMLAttributes<HTMLInputElement>, 'form'> {
  form: FormState;
  name: keyof FormState['values'];
  label: string;
}

export function Field({ form, name, label, ...inputProps }: FieldProps): ReactNode {
  const error = form.fieldErrors[name];
  const props = {
    id: name,
    name,
    defaultValue: form.values[name],
    'aria-invalid': error !== undefined,
    'aria-describedby': error && `${name}-error`,
  };
  return (
    <div className="field">
      <label htmlFor={name}>{label}</label>
      {name === 'message' ? (
        <textarea {...props} rows={4} maxLength={MAX_MESSAGE_LENGTH} />
      ) : (
        <input {...props} {...inputProps} />
      )}
      {error && (
        <span id={`${name}-error`} className="error" role="alert">
          {error}
        </span>
      )}
    </div>
  );
}

export function EmailField({ form }: { form: FormState }): ReactNode {
  return (
    <Field
      form={form}
      name="email"
      label="Your e-mail"
      type="email"
      autoComplete="email"
      required
    />
  );
}

interface ActionButtonProps {
  action: string;
  label: string;
  primary?: boolean;
  /** Submitted as the only field. */
  name?: string;
  value?: string | number;
}

export function ActionButton({ action, label, primary, ...field }: ActionButtonProps): ReactNode {
  return (
    <form method="post" action={action}>
      <button className={primary ? 'button primary' : 'button'} {...field}>
        {label}
      </button>
    </form>
  );
}
