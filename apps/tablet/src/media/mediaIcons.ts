import type { MediaItemKind } from '@kinbell/domain';
import type { LucideIcon } from 'lucide-react-native';
import Music from 'lucide-react-native/icons/music';
import Tv from 'lucide-react-native/icons/tv';

export const MEDIA_ICONS: Record<MediaItemKind, LucideIcon> = { video: Tv, music: Music };
