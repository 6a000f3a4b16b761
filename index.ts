// Inline requires would defer Expo's runtime, which the first dynamic import needs.
import 'expo';

import { registerApp } from '@/app/registerApp';
import { createServices } from '@/lib/createServices';

registerApp(createServices());
