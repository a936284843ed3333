import { RECORD_KINDS } from '../domain/records/kinds.js';
import { selectLiveRecord } from './selectors.js';

const DEFAULT_PARTY_GLASSES = 8;

/** Creates the edits that screens make to user records. A `save…` action returns `{ error }`. */
export function createActions({ userStore, viewStore, backupFiles, createId }) {
  const { saveRecords, deleteRecords, eraseData } = userStore.getState();
  const { showMessage, resetView } = viewStore.getState();

  const hasRecord = (kind, key) => selectLiveRecord(userStore.getState(), kind, key) !== null;

  /** Saves an edit that has no form to show an error in. Returns true on success. */
  function saveOrReport(kind, records) {
    const { error } = saveRecords(kind, records);
    if (error) showMessage({ textKey: `saveErrors.${error}` });
    return !error;
  }

  function setMembership(kind, keys, isMember) {
    const { keyField } = RECORD_KINDS[kind];
    if (isMember)
      return saveOrReport(
        kind,
        keys.map((key) => ({ [keyField]: key })),
      );
    deleteRecords(kind, keys);
    return true;
  }

  function setInBar(ingredientIds, isInBar) {
    const isSaved = setMembership('bar', ingredientIds, isInBar);
    const boughtIds = ingredientIds.filter((id) => hasRecord('shopping', id));
    if (isSaved && isInBar && boughtIds.length > 0) deleteRecords('shopping', boughtIds);
    return isSaved;
  }

  function setOnShoppingList(ingredientIds, isListed) {
    return setMembership('shopping', ingredientIds, isListed);
  }

  function offerUndo(textKey, name, undo) {
    showMessage({ textKey, values: { name }, action: { labelKey: 'common.undo', onPress: undo } });
  }

  function deleteWithUndo(kind, id, textKey = 'common.deleted', name = null) {
    const record = selectLiveRecord(userStore.getState(), kind, id);
    deleteRecords(kind, [id]);
    offerUndo(textKey, name ?? record.name, () => saveOrReport(kind, [record]));
  }

  function saveWithId(kind, fields) {
    const id = fields.id ?? createId();
    return { id, ...saveRecords(kind, [{ ...fields, id }]) };
  }

  return {
    setInBar,
    setOnShoppingList,
    setFavourite: (recipeId, isFavourite) => setMembership('favourites', [recipeId], isFavourite),
    setFlagsAvoided: (flags, isAvoided) => setMembership('avoidedFlags', flags, isAvoided),
    setIngredientAvoided: (ingredientId, isAvoided) =>
      setMembership('avoidedIngredients', [ingredientId], isAvoided),

    moveToBar(ingredientId, name) {
      const wasInBar = hasRecord('bar', ingredientId);
      const wasListed = hasRecord('shopping', ingredientId);
      if (!setInBar([ingredientId], true)) return;
      offerUndo('shopping.moved', name, () => {
        if (!wasInBar) setInBar([ingredientId], false);
        if (wasListed) setOnShoppingList([ingredientId], true);
      });
    },

    setRating(recipeId, stars) {
      if (stars === 0) deleteRecords('ratings', [recipeId]);
      else saveOrReport('ratings', [{ recipeId, stars }]);
    },

    addToParty(recipeId) {
      if (hasRecord('partyItems', recipeId)) return;
      saveOrReport('partyItems', [{ recipeId, glasses: DEFAULT_PARTY_GLASSES }]);
    },
    setPartyGlasses: (recipeId, glasses) => saveOrReport('partyItems', [{ recipeId, glasses }]),
    removeFromParty: (recipeId, name) =>
      deleteWithUndo('partyItems', recipeId, 'party.removed', name),

    saveNote(recipeId, text) {
      if (text !== '') return saveRecords('notes', [{ recipeId, text }]);
      deleteRecords('notes', [recipeId]);
      return { error: null };
    },

    saveAdaptation: (recipeId, fields) => saveRecords('adaptations', [{ recipeId, ...fields }]),
    deleteAdaptation: (recipeId) => deleteRecords('adaptations', [recipeId]),
    saveOwnRecipe: (fields) => saveWithId('ownRecipes', fields),
    deleteOwnRecipe: (id) => deleteWithUndo('ownRecipes', id),
    saveOwnIngredient: (fields) => saveWithId('ownIngredients', fields),
    deleteOwnIngredient: (id) => deleteWithUndo('ownIngredients', id),

    eraseData() {
      eraseData();
      resetView();
      backupFiles.clearCache();
    },
  };
}
