import { StackHeader } from '@/components/navigation/StackHeader';
import { StackScreen } from '@/components/navigation/StackScreen';
import { DailyReminderFields } from '@/components/reminders/DailyReminderFields';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { DAILY_REMINDER_MESSAGE } from '@/domain/reminders';

export default function DailyReminderRoute() {
  return (
    <StackScreen header={<StackHeader title="Daily reminder" />}>
      <DailyReminderFields />
      <Card label="What others could see">
        <AppText variant="cardHeading">“{DAILY_REMINDER_MESSAGE}”</AppText>
        <AppText color="foregroundMuted">
          It says nothing about what you track. Tap it to tick today’s foods.
        </AppText>
      </Card>
    </StackScreen>
  );
}
