import { memo } from 'react';

import { DISPLAY_UNITS } from '../constants/units.js';
import { useUserState } from '../hooks/useApp.js';
import { useFormat } from '../hooks/useLocale.js';
import { SegmentedControl } from './SegmentedControl.js';

export const UnitSwitch = memo(function UnitSwitch({ isFullWidth }) {
  const { t, unit } = useFormat();
  const updateSettings = useUserState((state) => state.updateSettings);
  return (
    <SegmentedControl
      isFullWidth={isFullWidth}
      label={t('settings.units')}
      values={DISPLAY_UNITS}
      selectedValue={unit}
      getLabel={(value) => t(`units.${value}`)}
      onChange={(value) => updateSettings({ unit: value })}
    />
  );
});
