import { AppRoot } from '@/components/AppRoot';
import { registerRootComponent } from 'expo';

import { createPreviewServices } from './createPreviewServices';
import { applyFontScale } from './fontScale';
import { emulateBackButton, PreviewFrame } from './PreviewFrame';
import { parsePreviewOptions } from './previewOptions';

const options = parsePreviewOptions(window.location.search);
const services = createPreviewServices(options);
applyFontScale(options.fontScale);
emulateBackButton();

registerRootComponent(() => (
  <PreviewFrame>
    <AppRoot services={services} />
  </PreviewFrame>
));
