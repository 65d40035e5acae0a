import type { RouteSummary } from '@fernmile/contracts';

export const ImportRouteScreen = (): null => null;
export const ExportSheet = (_props: {
  route: RouteSummary;
  shareToken?: string;
  isVisible: boolean;
  onDismiss: () => void;
}): null => null;
