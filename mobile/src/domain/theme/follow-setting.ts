import { applyTheme } from '@/components';
import { theme } from '@/storage/settings';

// At load rather than in an effect, so that the first frame already has the chosen theme.
applyTheme(theme.get());
theme.subscribe(applyTheme);
