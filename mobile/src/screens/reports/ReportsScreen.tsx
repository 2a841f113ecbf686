import { dayAndClockText } from '@outgate/domain';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Failure } from '../../components/Failure';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useRefresh } from '../../components/useRefresh';
import { ReportCards } from '../../features/reports/ReportCards';
import { ReportControls } from '../../features/reports/ReportControls';
import { useCsvSharing, useReport } from '../../features/reports/useReport';
import { useReportChoice } from '../../features/reports/useReportChoice';
import { useWideScreen } from '../../hooks/useWideScreen';
import type { ScreenProps } from '../../routes';

/** A center's figures for a range of days, both of which are in the screen's address. */
export const ReportsScreen = ({ navigation, route }: ScreenProps<'Reports'>) => {
  const wide = useWideScreen();
  const choice = useReportChoice(route.params);
  const { center, period, problem } = choice;
  const range = { center: center.id, from: period.from, to: period.to };
  const { data: report, error, refetch } = useReport(range);
  const refresh = useRefresh(refetch);
  const { busy, share } = useCsvSharing(range);
  const sharing = { icon: 'share-outline', label: 'Share CSV', busy, onPress: share } as const;

  return (
    <Screen
      wide
      title="Reports"
      subtitle={center.name}
      refreshControl={refresh.pull}
      actions={
        <>
          {refresh.button}
          {wide ? <Button size="small" {...sharing} /> : <IconButton tone="accent" {...sharing} />}
        </>
      }
    >
      <ReportControls
        choice={choice}
        onChoose={({ code }, { key, from, to }) =>
          navigation.replaceParams({ center: code, ...(key ? { range: key } : { from, to }) })
        }
      />
      {problem && (
        <Banner title={problem} message={`Showing this week in ${center.name} instead.`} />
      )}
      {report && error && (
        <Banner
          tone="bad"
          title={error.message}
          message={`These figures are from ${dayAndClockText(report.as_of, center.timezone)}.`}
          action={{ label: 'Retry', onPress: refetch }}
        />
      )}
      {report ? (
        <ReportCards key={Object.values(range).join()} report={report} timezone={center.timezone} />
      ) : error ? (
        <Failure title="The report could not be loaded" error={error} onRetry={refetch} />
      ) : (
        <Skeleton rows={3} height={160} />
      )}
    </Screen>
  );
};
