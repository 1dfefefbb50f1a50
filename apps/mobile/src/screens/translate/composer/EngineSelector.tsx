import Cpu from 'lucide-react-native/icons/cpu';
import Globe from 'lucide-react-native/icons/globe';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';

import type { EngineMode } from '../../../api/types';
import { ActionMenu, type MenuAction } from '../../../components/ActionMenu';
import { Badge } from '../../../components/Badge';
import { useLimitHandler } from '../../../hooks/useLimitHandler';
import { useOfferedEngines } from '../../../hooks/useOfferedEngines';
import { useComposerStore } from '../../../stores/composerStore';
import { useUsageStore } from '../../../stores/usageStore';
import { getEngineLabel } from '../../../utils/engines';
import { isEngineModeAllowed } from '../../../utils/jobLimits';
import { SelectorChip } from './SelectorChip';

const ENGINE_DETAILS = {
  combined: { icon: Sparkles, subtitle: 'AI combines the best of each engine' },
  google: { icon: Globe, subtitle: 'Fast, for most languages' },
  azure: { icon: Globe, subtitle: 'Fast, from Microsoft' },
  amazon: { icon: Globe, subtitle: 'Fast, with tone in some languages' },
  gemini: { icon: Cpu, subtitle: 'AI that follows tone and context' },
  qianfan: { icon: Cpu, subtitle: 'AI from Baidu' },
} satisfies Record<EngineMode, Partial<MenuAction>>;

export function EngineSelector() {
  const handleLimit = useLimitHandler();
  const engineMode = useComposerStore((state) => state.engineMode);
  const updateInput = useComposerStore((state) => state.updateInput);
  const limits = useUsageStore((state) => state.limits);
  const offeredEngines = useOfferedEngines();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function createAction(mode: EngineMode): MenuAction {
    const isAllowed = isEngineModeAllowed(mode, limits);
    const title = getEngineLabel(mode);
    return {
      ...ENGINE_DETAILS[mode],
      title,
      'aria-label': isAllowed ? title : `${title}, Premium`,
      isSelected: mode === engineMode,
      trailing: !isAllowed && <Badge label="Premium" hue="blue" />,
      onPress: () => (isAllowed ? updateInput({ engineMode: mode }) : handleLimit('engines')),
    };
  }

  return (
    <>
      <SelectorChip
        icon={ENGINE_DETAILS[engineMode].icon}
        label={getEngineLabel(engineMode)}
        aria-label={`Engine: ${getEngineLabel(engineMode)}`}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionMenu
        visible={isMenuOpen}
        title="Engine"
        actionGroups={[[createAction('combined')], offeredEngines.map(createAction)]}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
