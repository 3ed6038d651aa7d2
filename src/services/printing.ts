export interface PrintableDocument {
  /** Ends in `.pdf`. */
  fileName: string;
  /** A self-contained page that sets its own margins and page breaks. */
  html: string;
}

export interface PrintingService {
  /** Renders `document` to an A4 PDF and opens the share sheet. Resolves when the sheet closes. */
  sharePdf(document: PrintableDocument): Promise<void>;
}
