import { getErrorMessage } from '../../../api/errorMessages';
import { alertSettingsResource } from '../../../app/alerts/alertSettingsResource';
import { userResource } from '../../../app/auth/userResource';
import { usePushPermission } from '../../../app/hooks/usePushPermission';
import { useResource } from '../../../app/hooks/useResource';
import { ErrorState } from '../../components/ErrorState';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import { SkeletonCards } from '../../components/Skeleton';
import { PushDeniedBanner } from '../alerts/PushDeniedBanner';
import { ChannelList } from './ChannelList';
import { RuleCard } from './RuleCard';

export function AlertSettingsScreen() {
  const settings = useResource(alertSettingsResource, {});
  const user = useResource(userResource, {});
  const isPushDenied = usePushPermission() === 'denied';
  const refreshAll = () => Promise.all([settings.refresh(), user.refresh()]);

  function renderContent() {
    if (!settings.data || !user.data) {
      const error = settings.error ?? user.error;
      if (!error) return <SkeletonCards count={6} />;
      return <ErrorState message={getErrorMessage(error)} onRetry={refreshAll} />;
    }
    const { channels, items: rules } = settings.data;
    return (
      <>
        {isPushDenied && <PushDeniedBanner />}
        <SectionTitle title="Where alerts go" />
        <ChannelList channels={channels} user={user.data} isPushDenied={isPushDenied} />
        <SectionTitle title="Alert me about" detail="On all my machines" />
        {rules.map((rule) => (
          <RuleCard
            key={rule.type}
            savedRule={rule}
            statuses={channels}
            isPushDenied={isPushDenied}
          />
        ))}
      </>
    );
  }

  return (
    <Screen
      header={<ScreenHeader title="Alerts settings" />}
      banner={<OfflineBanner />}
      onRefresh={refreshAll}
    >
      {renderContent()}
    </Screen>
  );
}
