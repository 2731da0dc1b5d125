import { MarketValueScreen } from '@/screens/market/MarketValueScreen';

export const marketScreens = {
  MarketValue: {
    screen: MarketValueScreen,
    linking: 'market-value',
    options: { title: 'Market Value' },
  },
};
