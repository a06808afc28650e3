import { AppRoot } from '@/components/AppRoot';
import { registerRootComponent } from 'expo';

import { createPreviewServices } from './createPreviewServices';
import { PreviewFrame } from './PreviewFrame';
import { parsePreviewOptions } from './previewOptions';

const options = parsePreviewOptions(window.location.search);
const services = createPreviewServices(options);

registerRootComponent(() => (
  <PreviewFrame fontScale={options.fontScale}>
    <AppRoot services={services} />
  </PreviewFrame>
));
