import { css } from '../../public-pages/page-styles';

export const BUYER_PAGE_STYLES = css`
  main {
    display: grid;
    gap: 16px;
    max-width: 35rem;
    margin: 0 auto;
    padding: clamp(24px, 8vw, 64px) 16px;
  }
  header {
    display: grid;
    gap: 2px;
  }
  h1 {
    font-size: clamp(1.375rem, 900px / var(--length), 2rem);
    letter-spacing: -0.02em;
    line-height: 1.2;
  }
  h1 span {
    font-weight: 400;
  }
  h2 {
    font-size: 1.0625rem;
  }
  form,
  ol {
    display: grid;
    gap: 12px;
    padding: 0;
    list-style: none;
  }
  small {
    display: block;
    color: var(--secondary);
    font-size: 0.875rem;
  }
  summary {
    padding: 11px 0;
    color: var(--secondary);
    cursor: pointer;
  }
  textarea {
    resize: vertical;
  }
  .card {
    display: grid;
    gap: 12px;
    padding: 20px;
    border: 1px solid var(--border);
    border-radius: 12px;
    background: var(--surface);
  }
  .row {
    display: flex;
    flex-wrap: wrap;
    align-items: baseline;
    justify-content: space-between;
    gap: 0 16px;
  }
  .row dt {
    flex: none;
    color: var(--secondary);
  }
  .row dd {
    flex: auto;
    text-align: right;
  }
  dl {
    display: grid;
    gap: 8px;
  }
  .amount {
    font-size: min(1.5rem, 9vw);
    font-weight: 700;
  }
  .notice {
    padding: 12px 16px;
    border-radius: 12px;
    background: var(--accent-tint);
  }
  .notice.success {
    background: var(--success-tint);
    color: var(--success);
  }
  .notice.error {
    background: var(--danger-tint);
  }
  .error {
    color: var(--danger);
  }
  .field [aria-invalid='true'] {
    border-color: var(--danger);
  }
  .message {
    display: grid;
    gap: 2px;
    width: 86%;
    padding: 12px;
    border: 1px solid var(--border);
    border-radius: 12px;
    background: var(--surface);
    white-space: pre-wrap;
  }
  .message.own {
    justify-self: end;
    background: var(--accent-tint);
  }
  .message strong {
    font-size: 1.25rem;
  }
  .message small {
    font-size: 0.8125rem;
  }
  .event {
    text-align: center;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    font-size: 0.9375rem;
  }
  th,
  td {
    padding: 8px 0;
    border-top: 1px solid var(--border);
    text-align: left;
  }
  th {
    border: 0;
    color: var(--secondary);
    font-size: 0.8125rem;
    font-weight: 400;
  }
  tr > :last-child {
    text-align: right;
  }
  @media (max-width: 19em) {
    .row {
      flex-direction: column;
      gap: 0;
    }
    .row dd {
      text-align: left;
    }
  }
  @media print {
    form,
    details,
    .button {
      display: none;
    }
  }
`;
