// The system may wake the app for a background check without loading any screen, so its task is defined first.
import '@/services/alert-delivery';
import 'expo-router/entry';
import { voicePlayer } from '@/services/device/voice-player';

voicePlayer.registerService();
