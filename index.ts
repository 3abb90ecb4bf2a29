import { createNativePlatform } from '@/native';
import { registerApp } from '@/registerApp';

registerApp(createNativePlatform());
