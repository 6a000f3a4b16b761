import { registerApp } from '@/app/registerApp';
import { createServices } from '@/lib/createServices';

registerApp(createServices());
