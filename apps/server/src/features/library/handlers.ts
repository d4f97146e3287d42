import type { Reply } from '@textbook/contract';
import { pageOf } from '../../db/paging';
import type { Handlers } from '../../http/handler';
import { pagedList } from '../../http/lists';
import { isNews } from '../../sync/collection';
import { later } from '../../time';
import { readPlacements } from '../personal';
import { toMaterial, viewMaterials, visibleMaterial } from './collection';

type LibraryItem = Reply<'listLibrary'>['items'][number];

export const libraryHandlers = {
  async listLibrary({ db, viewer, query }) {
    const userId = viewer.id;
    const placements = await readPlacements(db, userId);

    const items = (await viewMaterials(db, { userId })).flatMap((view): LibraryItem[] => {
      const material = toMaterial(view);
      const placement = placements.get(material.id);
      const subjectId = placement && !placement.deleted ? placement.subjectId : null;
      const stamp = later(material.stamp, placement?.stamp ?? '');
      const isPrivate = !material.deleted && material.groupIds.length === 0;
      const wasOwn = material.ownerId === userId || view.passedOnStamp;
      const own = wasOwn ? [{ groupId: null, live: isPrivate }] : [];

      return [...view.shares, ...own]
        .filter(({ live }) => isNews({ stamp, deleted: !live }, query.since))
        .map(({ groupId, live }) => {
          return { userId, materialId: material.id, subjectId, groupId, material, deleted: !live };
        });
    });
    const by = ({ material, groupId }: LibraryItem): string[] => [
      material.createdAt,
      material.id,
      groupId ?? '',
    ];
    return pagedList(viewer, query, (range) => pageOf(items, { by, direction: 'desc' }, range));
  },

  async getMaterial({ db, viewer, params }) {
    return (await visibleMaterial(db, viewer.id, params.id)).material;
  },
} satisfies Partial<Handlers>;
