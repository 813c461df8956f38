import { Dimensions } from 'react-native';

const PHONE_WIDTH = 390;
const PHONE_HEIGHT = 844;

const PAGE_STYLES = `
  html, body { height: 100%; margin: 0; overflow: hidden; }
  #root { display: flex; height: 100%; }
  textarea { field-sizing: content; resize: none; }
  * { outline: none; scrollbar-width: none; }
`;

const FRAME_STYLES = `
  body { display: grid; place-items: center; background: #c5cedd; }
  iframe { width: ${PHONE_WIDTH}px; height: min(${PHONE_HEIGHT}px, 96vh); border: 0; border-radius: 32px; }
`;

function addStyles(styles: string): void {
  document.head.append(Object.assign(document.createElement('style'), { textContent: styles }));
}

/** A desktop window is too wide to stand for a phone or a tablet. */
export function isDesktopWindow(): boolean {
  return window.innerWidth > 1024;
}

/** Loads this page again in a phone-sized frame, so that the app measures a phone's window. */
export function showPhoneFrame(): void {
  addStyles(PAGE_STYLES + FRAME_STYLES);
  const frame = document.createElement('iframe');
  Object.assign(frame, { src: window.location.href, title: 'Roadbed', allow: 'clipboard-write' });
  document.body.replaceChildren(frame);
}

export function emulatePhone(fontScale: number): void {
  const applyFontScale = (): void => void Object.assign(Dimensions.get('window'), { fontScale });
  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);
  addStyles(PAGE_STYLES);
  // react-native-web's TextInput lacks the native setSelection method.
  const { setSelectionRange } = HTMLInputElement.prototype;
  Object.assign(HTMLInputElement.prototype, { setSelection: setSelectionRange });
  // On a phone, pressing a button does not take the focus from a text field.
  document.addEventListener('mousedown', (event) => {
    if (!(event.target as Element).matches('input, textarea')) event.preventDefault();
  });
}
