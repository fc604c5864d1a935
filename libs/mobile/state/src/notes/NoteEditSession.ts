import { ObservableValue } from '@daykeep/core/storage';
import { deriveNoteTitle, renameWikiLinks, type Note } from '@daykeep/domain/notes';
import { splitIntoChunks } from '@daykeep/domain/text';
import type { IndexSource } from '../search';
import { getLiveNoteCatalog } from './noteCatalog';
import { redirectBacklinks } from './redirectBacklinks';

const AUTOSAVE_IDLE_DELAY_MS = 1000;
const AUTOSAVE_MAX_DELAY_MS = 10_000;

/** A native text input lays out all of its text on every keystroke, so it gets one part. */
const BODY_PART_LENGTH = 20_000;
const MAX_BODY_PART_LENGTH = 2 * BODY_PART_LENGTH;

export interface NoteDraft {
  title: string;
  tags: string[];
  /** They concatenate to the body. */
  bodyParts: string[];
}

export interface NoteEditState extends NoteDraft {
  /** Undefined until a new note is first saved. */
  noteId: string | undefined;
  hasUnsavedChanges: boolean;
  /** Set from a failed save until the next successful one. */
  saveFailure: { error: unknown } | null;
}

type Timer = ReturnType<typeof setTimeout>;

/** The draft of one open editor. It saves itself, and keeps the draft when a save fails. */
export class NoteEditSession {
  readonly state: ObservableValue<NoteEditState>;
  private readonly isNewNote: boolean;
  private idleTimer: Timer | undefined;
  private maxDelayTimer: Timer | undefined;

  /** `loadedNote` advances to what this session last saved, never to another device's edits. */
  constructor(
    private readonly source: IndexSource,
    private loadedNote: Note | undefined,
    newNoteFields: { title?: string; tags?: string[] } = {},
  ) {
    const { title = '', tags = [] } = loadedNote ?? newNoteFields;
    this.isNewNote = !loadedNote;
    this.state = new ObservableValue<NoteEditState>({
      title,
      tags,
      bodyParts: splitBodyPart(loadedNote?.body ?? ''),
      noteId: loadedNote?.id,
      hasUnsavedChanges: false,
      saveFailure: null,
    });
  }

  edit(changes: Partial<NoteDraft>): void {
    this.updateState({ ...changes, hasUnsavedChanges: true });
    const autosave = (): boolean => this.attemptSave(() => this.saveContent());
    clearTimeout(this.idleTimer);
    this.idleTimer = setTimeout(autosave, AUTOSAVE_IDLE_DELAY_MS);
    this.maxDelayTimer ??= setTimeout(autosave, AUTOSAVE_MAX_DELAY_MS);
  }

  /** A long paste splits the part into several. */
  editBodyPart(partIndex: number, text: string): void {
    const bodyParts = [...this.state.get().bodyParts];
    bodyParts.splice(partIndex, 1, ...splitBodyPart(text));
    this.edit({ bodyParts });
  }

  /** Saves now, and returns whether it succeeded. Unlike an autosave, it also applies a rename. */
  readonly flush = (): boolean =>
    !this.state.get().hasUnsavedChanges ||
    this.attemptSave(() => {
      this.saveContent();
      this.saveRename();
    });

  private attemptSave(save: () => void): boolean {
    clearTimeout(this.idleTimer);
    clearTimeout(this.maxDelayTimer);
    this.maxDelayTimer = undefined;
    try {
      save();
    } catch (error) {
      this.updateState({ saveFailure: { error } });
      return false;
    }
    const hasUnsavedChanges = this.getPendingTitle() !== null;
    this.updateState({ noteId: this.loadedNote?.id, hasUnsavedChanges, saveFailure: null });
    return true;
  }

  private saveContent(): void {
    const { title, tags, bodyParts } = this.state.get();
    const body = bodyParts.join('');
    if (!this.isNewNote) return this.writeFields({ body, tags });
    const isBlank = title.trim() === '' && body.trim() === '';
    if (isBlank && !this.loadedNote) return;
    this.writeFields({ title: title.trim() || deriveNoteTitle(body), body, tags });
  }

  private saveRename(): void {
    const title = this.getPendingTitle();
    if (title === null || !this.loadedNote) return;
    const note = this.source.database.records.get('note', this.loadedNote.id) ?? this.loadedNote;
    const catalog = getLiveNoteCatalog(this.source).getCompleteIndex();
    const isLinkTarget = catalog.findLinkTarget(note.title)?.id === note.id;
    redirectBacklinks(this.source, note, title);

    const previousBody = this.loadedNote.body;
    const body = isLinkTarget ? renameWikiLinks(previousBody, note.title, title) : previousBody;
    this.writeFields({ title, body });
    if (body !== previousBody) this.updateState({ bodyParts: splitBodyPart(body) });
  }

  /** The new title of a stored note. Autosave skips it, because it may be half typed. */
  private getPendingTitle(): string | null {
    const title = this.state.get().title.trim();
    return this.isNewNote || title === '' || title === this.loadedNote?.title ? null : title;
  }

  private writeFields(fields: { title?: string; body: string; tags?: string[] }): void {
    const { records } = this.source.database;
    if (this.loadedNote) {
      records.saveEdits('note', this.loadedNote, fields);
      this.loadedNote = { ...this.loadedNote, ...fields };
    } else {
      this.loadedNote = records.create('note', { title: '', ...fields });
    }
  }

  private updateState(changes: Partial<NoteEditState>): void {
    this.state.set({ ...this.state.get(), ...changes });
  }
}

function splitBodyPart(text: string): string[] {
  return text.length > MAX_BODY_PART_LENGTH ? splitIntoChunks(text, BODY_PART_LENGTH) : [text];
}
