import type { ServiceKind } from '../../services/discovery/serviceKinds';
import type { Tone } from '../../theme/themes';
import type { IconName } from '../ui/Icon';

interface ServiceAppearance {
  icon: IconName;
  tone: Tone;
}

const APPEARANCES: Record<ServiceKind, ServiceAppearance> = {
  jupyter: { icon: 'book-open', tone: 'warning' },
  tensorboard: { icon: 'trending-down', tone: 'info' },
  mlflow: { icon: 'git-branch', tone: 'primary' },
  ray: { icon: 'cpu', tone: 'success' },
  streamlit: { icon: 'layout', tone: 'error' },
  gradio: { icon: 'sliders', tone: 'vram' },
  codeServer: { icon: 'code', tone: 'primary' },
  http: { icon: 'globe', tone: 'success' },
};

export function getServiceAppearance(kind: ServiceKind | null): ServiceAppearance {
  return kind ? APPEARANCES[kind] : { icon: 'hash', tone: 'muted' };
}
