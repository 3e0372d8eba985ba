import { QueryView, Screen } from '../../../components';
import { SkeletonList } from '../../../design-system';
import { useGetImportQuery } from '../api';
import { FileStep } from '../components/FileStep';
import { ResultStep } from '../components/ResultStep';
import { ReviewStep } from '../components/ReviewStep';

export function ImportLeadsScreen({ navigation, route }) {
  const importId = route.params?.importId;
  const query = useGetImportQuery({ importId }, { skip: !importId });
  const leadImport = query.currentData;
  const showImport = (id) => navigation.setParams({ importId: id });

  if (!importId) {
    return <FileStep onUploaded={showImport} />;
  }
  if (!leadImport || query.error?.status === 404) {
    return (
      <Screen title="Import leads">
        <QueryView
          query={query}
          skeleton={<SkeletonList variant="grouped" />}
          notFoundTitle="This import has expired"
          notFoundMessage="Results are kept for 7 days, and an unconfirmed file for one. Imported leads stay."
        >
          {() => null}
        </QueryView>
      </Screen>
    );
  }
  const Step = leadImport.status === 'draft' ? ReviewStep : ResultStep;
  return <Step query={query} leadImport={leadImport} onRestart={() => showImport(undefined)} />;
}
