export { formatCount } from '@domain-manager/core/text/format-count';
