import { buildNameKey } from './buildNameKey';

/** The CSV headers and HTML attributes that hold each field, in order of precedence. */
const COLUMN_NAMES = {
  url: `url, href, link, uri, page url, link url, web address, address, website,
    посилання, адреса, enlace, dirección, adresse, webseite, lien`,
  title: `title, page title, article title, video title, name, headline,
    назва, заголовок, título, nombre, titel, titre, nom`,
  note: `note, notes, my notes, comment, comments, description, excerpt, selection, highlights,
    summary, нотатка, нотатки, примітка, коментар, опис, nota, notas, comentario, descripción,
    notiz, notizen, kommentar, beschreibung, commentaire, remarque`,
  tags: `topics, topic, tags, tag, document tags, labels, keywords, category, categories,
    теми, тема, теги, мітки, категорія, temas, tema, etiquetas, categoría,
    themen, thema, schlagwörter, kategorie, thèmes, thème, étiquettes, mots-clés, catégorie`,
  groupPath: `folder, collection, group, папка, тека, carpeta, colección, ordner, sammlung, dossier`,
  createdAt: `created, created at, created time, date created, time added, add date, date added,
    added, added at, added on, saved, saved at, saved date, date saved, date, timestamp,
    створено, додано, дата, creado, fecha, erstellt, erstellt am, hinzugefügt, datum,
    créé le, ajouté le`,
  state: `status, state, location, статус, стан, estado, statut, état`,
  favourite: `favourite, favorite, starred, улюблене, обране, favorito, favorit, favori`,
  archived: `archived, archive, архів, archivado, archiviert, archivé`,
  viewed: `viewed, seen, watched`,
  takeaway: `takeaway, key takeaway`,
  purpose: `purpose`,
  originalTitle: `preview title`,
  creator: `preview creator`,
  imageUrl: `preview image`,
};

export type BookmarkField = keyof typeof COLUMN_NAMES;

/** The non-empty, trimmed values of each field, in order of precedence. */
export type FieldValues = Partial<Record<BookmarkField, string[]>>;

export interface Column {
  field: BookmarkField;
  index: number;
}

// Object.entries widens the keys of COLUMN_NAMES to string.
const FIELDS_BY_NAME_KEY = new Map(
  (Object.entries(COLUMN_NAMES) as [BookmarkField, string][]).flatMap(([field, names]) =>
    names.split(',').map((name, rank) => [buildNameKey(name), { field, rank }] as const)
  )
);

/** Returns a column for each of `names` that is known, in order of precedence. */
export function findNamedColumns(names: readonly string[]): Column[] {
  return names
    .flatMap((name, index) => {
      const match = FIELDS_BY_NAME_KEY.get(buildNameKey(name));
      return match ? [{ ...match, index }] : [];
    })
    .sort((first, second) => first.rank - second.rank);
}

export function readFieldValues(columns: readonly Column[], cells: readonly string[]): FieldValues {
  const values: FieldValues = {};
  for (const { field, index } of columns) {
    const value = cells[index]?.trim();
    if (value) (values[field] ??= []).push(value);
  }
  return values;
}
