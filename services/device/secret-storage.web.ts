import type * as Phone from './secret-storage';

export const readSecret: typeof Phone.readSecret = async (name) => localStorage.getItem(name);
export const writeSecret: typeof Phone.writeSecret = async (name, value) => localStorage.setItem(name, value);
export const removeSecret: typeof Phone.removeSecret = async (name) => localStorage.removeItem(name);
