import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../../../components';
import { ConnectivityBanner, spacing } from '../../../../design-system';
import { useIsLive, useIsOffline } from '../../../../hooks';
import { mergeEntries } from '../../transcript';
import { LiveCallHeader } from './LiveCallHeader';
import { LiveTranscript } from './LiveTranscript';
import { ScoreFooter } from './ScoreFooter';
import { WaitingView } from './WaitingView';

/** The screen of a call that has not ended. `call` may still be a list row, without `lines`. */
export function LiveCall({ call, query, streamedEntries }) {
  const navigation = useNavigation();
  const isConnected = useIsLive();
  const isOffline = useIsOffline();
  const { lines, markers, answers } = call;
  const entries = useMemo(
    () => mergeEntries([...(lines ?? []), ...(markers ?? []), ...streamedEntries]),
    [lines, markers, streamedEntries],
  );

  const header = (
    <View style={(isOffline || !isConnected) && styles.headerAboveBanner}>
      <LiveCallHeader call={call} isOffline={isOffline} onBack={() => navigation.goBack()} />
    </View>
  );

  return (
    <Screen
      header={header}
      footer={answers?.length > 0 && <ScoreFooter score={call.score} answers={answers} />}
      query={query}
    >
      {!isConnected && !isOffline && (
        <ConnectivityBanner icon="sync" title="Reconnecting" message="New lines may be delayed" />
      )}
      {lines && (call.answeredAt || entries.length > 0) ? (
        <LiveTranscript call={call} entries={entries} />
      ) : (
        <WaitingView call={call} query={query} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerAboveBanner: { marginBottom: spacing[8] },
});
