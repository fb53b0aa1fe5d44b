import type { ReactNode } from 'react';
import QueryList from '@/components/ui/QueryList';
import { useOpenReports } from '@/hooks/use-reports';
import ReportCard from './ReportCard';

export default function ReportQueue(): ReactNode {
  return (
    <QueryList
      query={useOpenReports()}
      keyExtractor={(report) => report.id}
      // Keyed, so that a recycled row never carries an open dialog over to another report.
      renderItem={({ item }) => <ReportCard key={item.id} report={item} />}
      empty={{
        icon: 'shield-check-outline',
        title: 'No open reports',
        detail: 'New reports appear here as they arrive.',
      }}
    />
  );
}
