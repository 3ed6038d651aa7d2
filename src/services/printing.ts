export interface PrintingService {
  /** Renders `html` to the bytes of an A4 PDF. */
  renderPdf(html: string): Promise<Uint8Array>;
}
