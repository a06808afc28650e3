import appConfig from '@/app.json';
import { StackHeader } from '@/components/navigation/StackHeader';
import { StackScreen } from '@/components/navigation/StackScreen';
import { AbnormalityCard, BristolGuideCard, StorageCard } from '@/components/settings/AboutCards';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { MessageCard } from '@/components/ui/MessageCard';

export default function AboutRoute() {
  return (
    <StackScreen header={<StackHeader title="About" />}>
      <MessageCard
        icon="leaf-outline"
        title={`Fennel ${appConfig.expo.version}`}
        message="A private bowel and diet log. No account, no ads, no cloud."
      />
      <Card label="Not medical advice">
        <AppText>
          Fennel shows trends only. They don’t prove that a food is the cause, and they are not
          medical advice. Talk to a doctor about anything that worries you, and before you cut out a
          food.
        </AppText>
      </Card>
      <AbnormalityCard />
      <BristolGuideCard />
      <StorageCard />
    </StackScreen>
  );
}
