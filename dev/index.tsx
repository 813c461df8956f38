import { registerRootComponent } from 'expo';
import { App } from '../App';
import { emulatePhone, isDesktopWindow, showPhoneFrame } from './preview/emulatePhone';
import { readPreviewOptions } from './preview/previewOptions';
import { createPreviewServices } from './preview/previewServices';

if (isDesktopWindow()) {
  showPhoneFrame();
} else {
  const options = readPreviewOptions();
  const platformServices = createPreviewServices(options);
  emulatePhone(options.fontScale);
  registerRootComponent(() => <App platformServices={platformServices} />);
}
