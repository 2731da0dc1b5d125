import { AircraftDirectivesScreen } from '@/screens/research/AircraftDirectivesScreen';

export const researchScreens = {
  AircraftDirectives: {
    screen: AircraftDirectivesScreen,
    linking: 'aircraft/:aircraftId/directives',
    options: { title: 'Directives' },
  },
};
