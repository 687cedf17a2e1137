import type { ImportQuery, PortfolioPreview } from './import-requests';

/** The props of a control that changes how the file is read. */
export interface ImportControlProps {
  preview: PortfolioPreview;
  disabled: boolean;
  onChange: (changes: ImportQuery) => void;
}
