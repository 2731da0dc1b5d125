import { DirectiveDetailScreen } from '@/screens/directiveDetail/DirectiveDetailScreen';

export const directiveScreens = {
  DirectiveDetail: {
    screen: DirectiveDetailScreen,
    linking: 'directives/:directiveId',
    options: { title: 'Directive' },
  },
};
