// The system may wake the app for a background check without loading any screen, so its tasks are defined first.
import '@/services/alert-delivery';
import '@/services/downloads/background-run';
import 'expo-router/entry';
import { voicePlayer } from '@/services/device/voice-player';

voicePlayer.registerService();
