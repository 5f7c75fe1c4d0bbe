import { registerApp } from '@/providers/registerApp';
import { createNativeServices } from '@/services/createNativeServices';

registerApp(createNativeServices());
