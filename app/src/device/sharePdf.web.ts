const removeFrame = (): void => document.querySelector('iframe[data-print]')?.remove();

/** A browser makes PDFs through its print dialog. The page is printed from a frame that may run no script. */
export function sharePdf(html: string, title: string): Promise<void> {
  removeFrame();
  const frame = Object.assign(document.createElement('iframe'), { title, srcdoc: html, hidden: true });
  frame.dataset.print = '';
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  return new Promise((resolve) => {
    frame.onload = () => resolve(frame.contentWindow?.print());
    document.body.append(frame);
  });
}

export const eraseSharedPdfs = async (): Promise<void> => removeFrame();
