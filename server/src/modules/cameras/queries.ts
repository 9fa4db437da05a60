import { type Camera, compareCameras } from '@domivo/domain';
import { and, eq, isNotNull, or, sql } from 'drizzle-orm';
import {
  batchQuery,
  defineInputTable,
  INPUT_INDEX,
} from '../../database/batchedCalls';
import { requireFound } from '../../http/problems';
import type { ServerContext } from '../../ServerContext';
import { matchPermittedLink } from '../contracts/links';
import { contractLinks, contracts } from '../contracts/tables';
import { selectServiceStatus } from '../media/entitlement';
import { requireMediaServer } from '../media/streams';
import {
  createStreamSigner,
  type StreamSigner,
  type StreamViewer,
} from '../media/tokens';
import type { Principal } from '../sessions/tokens';
import { getStreamName } from './streams';
import { cameraFavourites, cameras } from './tables';

export interface CameraQueries {
  listCameras(principal: Principal, contractId: string): Promise<Camera[]>;
  /** Throws `not_found` unless the camera is in a list of the user. */
  getCamera(principal: Principal, cameraId: string): Promise<Camera>;
}

type CameraRow = Omit<Camera, 'contractId' | 'liveUrl' | 'thumbnailUrl'>;

/** A common camera needs no CCTV service. */
export function getCameraViewer(
  { sessionId }: Principal,
  { contractId, isCommon }: Pick<Camera, 'contractId' | 'isCommon'>,
): StreamViewer {
  return { sessionId, contractId, serviceKind: isCommon ? undefined : 'cctv' };
}

export function prepareCameraQueries(context: ServerContext): CameraQueries {
  const { database, config } = context;
  const userIdParameter = sql`input."userId"`;
  const contractIdParameter = sql`input."contractId"`;
  const columns = {
    inputIndex: INPUT_INDEX,
    id: cameras.id,
    name: sql<string>`${cameras.name}`,
    serial: cameras.serial,
    retentionDays: cameras.retentionDays,
    isCommon: sql<boolean>`${cameras.contractId} is null`,
    favourite: sql<boolean>`${cameras.id} = any(array(
      select ${cameraFavourites.cameraId} from ${cameraFavourites}
      where ${cameraFavourites.userId} = ${userIdParameter}
    ))`,
  };
  const buildingIdQuery = database
    .select({ buildingId: contracts.buildingId })
    .from(contracts)
    .where(eq(contracts.id, contractIdParameter));
  const listQuery = database
    .select({
      ...columns,
      serviceStatus: selectServiceStatus(contractIdParameter, 'cctv'),
    })
    .from(defineInputTable('"userId" uuid, "contractId" uuid'))
    .innerJoin(
      cameras,
      and(
        isNotNull(cameras.name),
        or(
          eq(cameras.contractId, contractIdParameter),
          eq(cameras.buildingId, buildingIdQuery),
        ),
      ),
    )
    .prepare('select_cameras');
  const cameraQuery = database
    .select({
      ...columns,
      contractId: contracts.id,
      serviceStatus: selectServiceStatus(contracts.id, 'cctv'),
    })
    .from(defineInputTable('"userId" uuid, "cameraId" uuid'))
    .innerJoin(contractLinks, eq(contractLinks.userId, userIdParameter))
    .innerJoin(contracts, eq(contracts.id, contractLinks.contractId))
    .innerJoin(
      cameras,
      or(
        eq(cameras.contractId, contracts.id),
        eq(cameras.buildingId, contracts.buildingId),
      ),
    )
    .where(
      and(
        eq(cameras.id, sql`input."cameraId"`),
        isNotNull(cameras.name),
        matchPermittedLink('cameras'),
      ),
    )
    .prepare('select_camera');
  const loadList = batchQuery(listQuery);
  const loadCamera = batchQuery(cameraQuery);

  /** The private cameras share one signer, and the common ones another. */
  function createSerializer(
    principal: Principal,
    contractId: string,
  ): (row: CameraRow) => Camera {
    const signers = new Map<boolean, StreamSigner>();
    return row => {
      const { id, isCommon } = row;
      const mediaServer = requireMediaServer(context);
      const signStream =
        signers.get(isCommon) ??
        createStreamSigner(
          config.SECRET_KEY,
          getCameraViewer(principal, { contractId, isCommon }),
        );
      signers.set(isCommon, signStream);
      const access = signStream(getStreamName(id));
      return Object.assign(row, {
        contractId,
        serviceStatus: isCommon ? 'active' : row.serviceStatus,
        liveUrl: mediaServer.getLiveUrl(access),
        thumbnailUrl: mediaServer.getThumbnailUrl(access),
      });
    };
  }

  return {
    async listCameras(principal, contractId) {
      const rows = await loadList({
        userId: principal.userId,
        contractId,
      });
      return rows
        .sort(compareCameras)
        .map(createSerializer(principal, contractId));
    },
    async getCamera(principal, cameraId) {
      const rows = await loadCamera({
        userId: principal.userId,
        cameraId,
      });
      const row = requireFound(rows[0], 'camera', cameraId);
      return createSerializer(principal, row.contractId)(row);
    },
  };
}
