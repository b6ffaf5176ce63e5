export const EXPORTS_AS: 'pdf' | 'print' = 'print';

const FRAME_ID = 'printed-page';

/** expo-print would print the app itself, so the page gets a frame of its own. */
export async function exportPage(html: string): Promise<void> {
  // Removed only now, since some browsers return from print() while their dialog still needs the frame.
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
