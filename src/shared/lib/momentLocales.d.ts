// moment ships no type declarations for its locale files, which are imported for their effect.
declare module 'moment/locale/*';
