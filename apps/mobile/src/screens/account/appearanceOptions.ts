import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';

export const APPEARANCE_OPTIONS = [
  { appearance: 'system', label: 'System', icon: Smartphone },
  { appearance: 'light', label: 'Light', icon: Sun },
  { appearance: 'dark', label: 'Dark', icon: Moon },
] as const;
