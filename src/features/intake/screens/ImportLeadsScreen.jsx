import { QueryGate } from '../../../components';
import { useGetImportQuery } from '../api';
import { FileStep } from '../components/FileStep';
import { ResultStep } from '../components/ResultStep';
import { ReviewStep } from '../components/ReviewStep';

export function ImportLeadsScreen({ navigation, route }) {
  const importId = route.params?.importId;
  const query = useGetImportQuery({ importId }, { skip: !importId });

  const showImport = (id) => navigation.setParams({ importId: id });

  if (!importId) {
    return <FileStep onUploaded={showImport} />;
  }

  const renderStep = (leadImport) => {
    const Step = leadImport.status === 'draft' ? ReviewStep : ResultStep;
    return <Step query={query} leadImport={leadImport} onRestart={() => showImport(undefined)} />;
  };

  return (
    <QueryGate
      title="Import leads"
      query={query}
      notFoundTitle="This import has expired"
      notFoundMessage="Results are kept for 7 days, and an unconfirmed file for one. Imported leads stay."
    >
      {renderStep}
    </QueryGate>
  );
}
