// What no first screen needs, with the animation, gesture and sheet libraries behind it.
// Keep this one module: Metro puts whatever two lazy modules share into the first load.
export { default as PartyPlayer } from '@/components/parties/PartyPlayer';
export { default as EpisodePlayer } from '@/components/player/EpisodePlayer';
export { default as SheetPanel } from '@/components/ui/SheetPanel';
