import type { Reply } from '@textbook/contract';
import { isNews } from '../../db/paging';
import type { Handlers } from '../../http/handler';
import { wholeList } from '../../http/lists';
import { later } from '../../time';
import { readPlacements } from '../personal';
import { toMaterial, viewMaterials, visibleMaterial } from './materialViews';

type LibraryItem = Reply<'listLibrary'>['items'][number];

export const libraryHandlers = {
  async listLibrary({ db, viewer, query }) {
    const userId = viewer.id;
    const placements = await readPlacements(db, userId);

    const items = (await viewMaterials(db, userId)).flatMap((view): LibraryItem[] => {
      const material = toMaterial(view, userId);
      const placement = placements.get(material.id);
      const subjectId = placement && !placement.deleted ? placement.subjectId : null;
      const stamp = later(material.stamp, placement?.stamp ?? '');
      const isPrivate = !material.deleted && material.groupIds.length === 0;
      const own = material.ownerId === userId ? [{ groupId: null, live: isPrivate }] : [];

      return [...view.reaches, ...own]
        .filter(({ live }) => isNews({ stamp, deleted: !live }, query.since))
        .map(({ groupId, live }) => {
          return { userId, materialId: material.id, subjectId, groupId, material, deleted: !live };
        });
    });
    return wholeList(viewer, items);
  },

  async getMaterial({ db, viewer, params }) {
    return (await visibleMaterial(db, viewer.id, params.id)).material;
  },
} satisfies Partial<Handlers>;
