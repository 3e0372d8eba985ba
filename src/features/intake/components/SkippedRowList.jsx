import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOrganisation } from '../../../app/sessionHooks';
import { PagedList } from '../../../components';
import {
  Card,
  ChipRow,
  FilterChip,
  Icon,
  PANEL_GAP,
  SCREEN_MARGIN,
  ScreenScrollView,
  SectionTitle,
} from '../../../design-system';
import { ROUTES } from '../../../navigation/routes';
import { formatNumber, joinDetails } from '../../../utils/format';
import { formatPhone } from '../../../utils/phone';
import { useListSkippedRowPagesInfiniteQuery } from '../api';
import { SKIP_REASON_LABELS } from '../presentation';
import { DetailRow } from './DetailRow';

function SkippedRowItem({ row }) {
  const navigation = useNavigation();
  const { country } = useOrganisation();
  const { leadId } = row;
  const phone = leadId ? formatPhone(row.phone, country) : row.phone;

  return (
    <Card isPadded={false}>
      <DetailRow
        title={row.name || 'No name'}
        subtitle={joinDetails(`Row ${formatNumber(row.rowNumber)}`, phone)}
        note={{ text: row.message, tone: leadId ? undefined : 'amber' }}
        trailing={leadId && <Icon name="chevron-right" color="textTertiary" />}
        onPress={leadId ? () => navigation.navigate(ROUTES.LEAD_DETAIL, { leadId }) : undefined}
      />
    </Card>
  );
}

/** The rows that an ended import skipped, below `summary`. */
export function SkippedRowList({ leadImport, summary }) {
  const [reason, setReason] = useState();
  const query = useListSkippedRowPagesInfiniteQuery({ importId: leadImport.id, reason });
  const { skipCounts } = leadImport;

  const header = (
    <View style={styles.header}>
      {summary}
      <SectionTitle title="Skipped rows" />
      {skipCounts.length > 1 && (
        <ChipRow style={styles.chips}>
          <FilterChip label="All" isSelected={!reason} onPress={() => setReason(undefined)} />
          {skipCounts.map((skipCount) => (
            <FilterChip
              key={skipCount.reason}
              label={SKIP_REASON_LABELS[skipCount.reason]}
              count={skipCount.rowCount}
              isSelected={skipCount.reason === reason}
              onPress={() => setReason(skipCount.reason)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );

  return (
    <PagedList
      query={query}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => <SkippedRowItem row={item} />}
      emptyView={<ScreenScrollView>{header}</ScreenScrollView>}
      skeleton={header}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: PANEL_GAP, paddingBottom: PANEL_GAP },
  chips: { marginHorizontal: -SCREEN_MARGIN },
});
