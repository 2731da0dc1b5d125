import { AircraftDetailScreen } from '@/screens/aircraftDetail/AircraftDetailScreen';
import { PerformanceScreen } from '@/screens/performance/PerformanceScreen';
import { TypeDataScreen } from '@/screens/typeData/TypeDataScreen';

import { heroHeaderOptions } from './headerOptions';

export const aircraftScreens = {
  AircraftDetail: {
    screen: AircraftDetailScreen,
    linking: 'aircraft/:aircraftId',
    options: { ...heroHeaderOptions, title: 'Aircraft' },
  },
  TypeData: {
    screen: TypeDataScreen,
    linking: 'aircraft/:aircraftId/type-data',
    options: { title: 'Type Data' },
  },
  Performance: {
    screen: PerformanceScreen,
    linking: 'aircraft/:aircraftId/performance',
    options: { title: 'Performance' },
  },
};
