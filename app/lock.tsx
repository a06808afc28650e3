import { ForgottenPatternFooter } from '@/components/lock/ForgottenPatternFooter';
import { LockPanel } from '@/components/lock/LockPanel';
import { UnlockPrompt } from '@/components/lock/UnlockPrompt';
import { FullScreen } from '@/components/navigation/FullScreen';
import { OverlayHost } from '@/components/ui/OverlayHost';

export default function LockRoute() {
  return (
    <OverlayHost>
      <FullScreen>
        <LockPanel icon="leaf-outline" title="Fennel">
          <UnlockPrompt />
        </LockPanel>
        <ForgottenPatternFooter />
      </FullScreen>
    </OverlayHost>
  );
}
