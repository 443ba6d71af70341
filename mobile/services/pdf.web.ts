const FRAME_ID = 'page-to-print';

/** A browser makes the PDF in its print dialog. */
export async function shareAsPdf(html: string, name: string): Promise<void> {
  // Printing need not block, so a frame stays until the next one replaces it.
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  Object.assign(frame, {
    id: FRAME_ID,
    title: name,
    srcdoc: html,
    ariaHidden: 'true',
    inert: true,
  });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
