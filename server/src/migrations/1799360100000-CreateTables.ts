import type {MigrationInterface, QueryRunner} from 'typeorm';

export default class CreateTables1799360100000 implements MigrationInterface {
    async up(runner: QueryRunner): Promise<void> {
        await runner.query(`CREATE TABLE "area_names" (
            "key" text COLLATE "C" NOT NULL,
            "label" text COLLATE "C" NOT NULL,
            "isAlias" boolean NOT NULL,
            "lat" double precision NOT NULL,
            "lon" double precision NOT NULL,
            "population" integer NOT NULL,
            "stateId" text NOT NULL,
            "town" text,
            "nodeId" text,
            CONSTRAINT "PK_c4e42d6bb2820743836c6b3b9ba" PRIMARY KEY ("key", "label")
        )`);
        await runner.query(
            `CREATE INDEX "IDX_84a757ac5cd69b0e2fa3fc6d82" ON "area_names"  ("nodeId") WHERE "nodeId" IS NOT NULL`,
        );
        await runner.query(`CREATE TABLE "users" (
            "id" uuid NOT NULL DEFAULT gen_random_uuid(),
            "authSubject" text,
            "email" text,
            "passwordHash" text,
            "displayName" text,
            "photoUrl" text,
            "units" text,
            "pushEnabled" boolean NOT NULL DEFAULT true,
            "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL,
            "suspendedAt" TIMESTAMP WITH TIME ZONE,
            "deletedAt" TIMESTAMP WITH TIME ZONE,
            CONSTRAINT "CHK_15a391ca1b51d4f3731075d35b" CHECK ("units" IN ('km', 'mi')),
            CONSTRAINT "CHK_343f6a614e974fc933d1657b8a" CHECK (char_length("displayName") BETWEEN 1 AND 30),
            CONSTRAINT "CHK_8647b6dae84da56d864934acdb" CHECK (char_length("email") BETWEEN 1 AND 254),
            CONSTRAINT "PK_a3ffb1c0c8416b9fc6f907b7433" PRIMARY KEY ("id")
        )`);
        await runner.query(`CREATE INDEX "IDX_97672ac88f789774dd47f7c8be" ON "users"  ("email")`);
        await runner.query(
            `CREATE UNIQUE INDEX "IDX_579d216f9e9f5e4d69727efb74" ON "users"  ("authSubject") WHERE "authSubject" IS NOT NULL`,
        );
        await runner.query(
            `CREATE UNIQUE INDEX "IDX_2c8ce6a99863b1f1bebebbe14f" ON "users"  ("email") WHERE "passwordHash" IS NOT NULL`,
        );
        await runner.query(`CREATE TABLE "blocks" (
            "blockerId" uuid NOT NULL,
            "blockedId" uuid NOT NULL,
            "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL,
            CONSTRAINT "CHK_3b56ca6dcf282fc62e1b948271" CHECK ("blockerId" <> "blockedId"),
            CONSTRAINT "PK_4abe7bad89347a663fc8f428d0d" PRIMARY KEY ("blockerId", "blockedId")
        )`);
        await runner.query(`CREATE INDEX "IDX_b87401da081a7153ec3bd1e6ab" ON "blocks"  ("blockedId")`);
        await runner.query(`CREATE TABLE "dataset_edition" (
            "id" uuid NOT NULL,
            CONSTRAINT "PK_28496288d66fd691b0c12302e98" PRIMARY KEY ("id")
        )`);
        await runner.query(`CREATE TABLE "sign_ins" (
            "id" uuid NOT NULL DEFAULT gen_random_uuid(),
            "userId" uuid NOT NULL,
            "chainHash" text NOT NULL,
            "tokenHash" text NOT NULL,
            "expiresAt" TIMESTAMP WITH TIME ZONE NOT NULL,
            CONSTRAINT "UQ_0b6b173b8933fef4b1ff3b00ba9" UNIQUE ("chainHash"),
            CONSTRAINT "PK_4579b825694df5090ed8a003735" PRIMARY KEY ("id")
        )`);
        await runner.query(`CREATE INDEX "IDX_f4334a00648ac7e585288ae957" ON "sign_ins"  ("userId")`);
        await runner.query(`CREATE TABLE "devices" (
            "token" text NOT NULL,
            "userId" uuid NOT NULL,
            "signInId" uuid NOT NULL,
            "platform" text NOT NULL,
            "model" text NOT NULL,
            "appVersion" text NOT NULL,
            CONSTRAINT "UQ_e2de34afc2503c5efb55579c208" UNIQUE ("signInId"),
            CONSTRAINT "CHK_1b4db1bdbcaa6bdd109cd44228" CHECK ("platform" IN ('ios', 'android')),
            CONSTRAINT "PK_653b03d2083d8c66240b8df066e" PRIMARY KEY ("token")
        )`);
        await runner.query(`CREATE INDEX "IDX_e8a5d59f0ac3040395f159507c" ON "devices"  ("userId")`);
        await runner.query(`CREATE TABLE "friendships" (
            "id" uuid NOT NULL DEFAULT gen_random_uuid(),
            "requesterId" uuid NOT NULL,
            "addresseeId" uuid NOT NULL,
            "status" text NOT NULL,
            "withdrawn" boolean NOT NULL DEFAULT false,
            "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL,
            CONSTRAINT "UQ_ae267b922c295ac548dd498e540" UNIQUE ("requesterId", "addresseeId"),
            CONSTRAINT "CHK_d467559dbde2f53884e3699af8" CHECK ("status" IN ('pending', 'accepted', 'declined')),
            CONSTRAINT "CHK_ab59f4e8480936b75e350240e0" CHECK ("requesterId" <> "addresseeId"),
            CONSTRAINT "PK_08af97d0be72942681757f07bc8" PRIMARY KEY ("id")
        )`);
        await runner.query(`CREATE INDEX "IDX_c6ee540bba37d2b09b12dddd28" ON "friendships"  ("addresseeId")`);
        await runner.query(`CREATE TABLE "groups" (
            "id" uuid NOT NULL DEFAULT gen_random_uuid(),
            "name" text NOT NULL,
            "ownerId" uuid NOT NULL,
            "inviteCode" text NOT NULL,
            "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL,
            CONSTRAINT "UQ_fbd67f706b662e3156ee502116b" UNIQUE ("inviteCode"),
            CONSTRAINT "CHK_0520211bd23aab94eb517c62b5" CHECK (char_length("inviteCode") BETWEEN 6 AND 6),
            CONSTRAINT "CHK_95e8b3c1ce4190a82ad5c247c5" CHECK (char_length("name") BETWEEN 1 AND 40),
            CONSTRAINT "PK_659d1483316afb28afd3a90646e" PRIMARY KEY ("id")
        )`);
        await runner.query(`CREATE TABLE "restaurants" (
            "id" text NOT NULL,
            "name" text NOT NULL,
            "chainKey" text NOT NULL,
            "kind" text NOT NULL,
            "lat" double precision NOT NULL,
            "lon" double precision NOT NULL,
            "cuisine" text array NOT NULL,
            "diets" text array NOT NULL,
            "priceLevel" smallint,
            "phone" text,
            "website" text,
            "menuUrl" text,
            "openingHours" text,
            "address" text,
            "avgRating" double precision,
            "ratingCount" integer NOT NULL DEFAULT '0',
            "isSample" boolean NOT NULL DEFAULT false,
            "retired" boolean NOT NULL DEFAULT false,
            CONSTRAINT "CHK_4a3681056d42a09216f09354f6" CHECK ("priceLevel" BETWEEN 1 AND 4),
            CONSTRAINT "PK_e2133a72eb1cc8f588f7b503e68" PRIMARY KEY ("id")
        )`);
        await runner.query(`CREATE TABLE "hidden_restaurants" (
            "userId" uuid NOT NULL,
            "restaurantId" text NOT NULL,
            "hiddenAt" TIMESTAMP WITH TIME ZONE NOT NULL,
            CONSTRAINT "PK_c30f3a96bbe305c8a334fa824ce" PRIMARY KEY ("userId", "restaurantId")
        )`);
        await runner.query(`CREATE TABLE "invitations" (
            "groupId" uuid NOT NULL,
            "inviteeId" uuid NOT NULL,
            "inviterId" uuid NOT NULL,
            "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL,
            CONSTRAINT "PK_978f71bfd1c0d4065d81ddcf7cf" PRIMARY KEY ("groupId", "inviteeId")
        )`);
        await runner.query(`CREATE INDEX "IDX_f486f35d305965a473eaee90fe" ON "invitations"  ("inviteeId")`);
        await runner.query(`CREATE TABLE "sessions" (
            "id" uuid NOT NULL DEFAULT gen_random_uuid(),
            "groupId" uuid NOT NULL,
            "hostId" uuid NOT NULL,
            "authorId" uuid NOT NULL,
            "erasesAtEnd" boolean NOT NULL DEFAULT false,
            "status" text NOT NULL,
            "version" integer NOT NULL DEFAULT '0',
            "areaKind" text NOT NULL,
            "areaLabel" text NOT NULL,
            "centerLat" double precision,
            "centerLon" double precision,
            "timeZone" text NOT NULL,
            "radiusKm" smallint NOT NULL,
            "cuisines" text array NOT NULL,
            "diets" text array NOT NULL,
            "priceLevels" smallint array NOT NULL,
            "minRating" double precision,
            "maxDistanceKm" double precision,
            "openNow" boolean NOT NULL,
            "openAt" TIMESTAMP WITH TIME ZONE,
            "somewhereNew" boolean NOT NULL,
            "sort" text NOT NULL,
            "favoritesFirst" boolean NOT NULL,
            "mealType" text NOT NULL,
            "note" text,
            "coverageGap" jsonb,
            "deals" integer NOT NULL DEFAULT '0',
            "joinRequestIds" uuid array NOT NULL DEFAULT '{}',
            "everMatchedIds" text array NOT NULL DEFAULT '{}',
            "lastMessageId" integer NOT NULL DEFAULT '0',
            "decidedRestaurantId" text,
            "decidedAt" TIMESTAMP WITH TIME ZONE,
            "decisionDrawn" boolean NOT NULL DEFAULT false,
            "startedAt" TIMESTAMP WITH TIME ZONE NOT NULL,
            "hostActiveAt" TIMESTAMP WITH TIME ZONE NOT NULL,
            "endsAt" TIMESTAMP WITH TIME ZONE NOT NULL,
            "endedAt" TIMESTAMP WITH TIME ZONE,
            CONSTRAINT "CHK_82d566ad8df1a86d24c26e6f5a" CHECK (char_length("note") BETWEEN 1 AND 140),
            CONSTRAINT "CHK_015ad5db04c893bcc2d5380b53" CHECK ("status" IN ('setup', 'active', 'ended')),
            CONSTRAINT "PK_3238ef96f18b355b671619111bc" PRIMARY KEY ("id")
        )`);
        await runner.query(`CREATE INDEX "IDX_d7acf9f2d133ea4c568b064d74" ON "sessions"  ("authorId")`);
        await runner.query(`CREATE INDEX "IDX_6a0c4f5b8f1ef9c3bd9acb9e14" ON "sessions"  ("id") WHERE "erasesAtEnd"`);
        await runner.query(
            `CREATE INDEX "IDX_5ad0ae72b6c4c80dc5b8e26f89" ON "sessions"  ("groupId", "decidedAt") WHERE "decidedAt" IS NOT NULL`,
        );
        await runner.query(`CREATE INDEX "IDX_91cae6fe98c4a153df4fb5a3df" ON "sessions"  ("groupId", "startedAt")`);
        await runner.query(
            `CREATE UNIQUE INDEX "one_active_session_per_group" ON "sessions"  ("groupId") WHERE status = 'active'`,
        );
        await runner.query(`CREATE TABLE "matches" (
            "sessionId" uuid NOT NULL,
            "restaurantId" text NOT NULL,
            "matchedAt" TIMESTAMP WITH TIME ZONE NOT NULL,
            CONSTRAINT "PK_0d29dd14db80e2f6a1af713ecdb" PRIMARY KEY ("sessionId", "restaurantId")
        )`);
        await runner.query(`CREATE INDEX "IDX_1aa399cc83144ecdf154f998e7" ON "matches"  ("restaurantId")`);
        await runner.query(`CREATE TABLE "memberships" (
            "groupId" uuid NOT NULL,
            "userId" uuid NOT NULL,
            "joinedAt" TIMESTAMP WITH TIME ZONE NOT NULL,
            "role" text NOT NULL,
            CONSTRAINT "CHK_a1ac3b06d046c43ec0a395a067" CHECK ("role" IN ('owner', 'member')),
            CONSTRAINT "PK_1b73e5ee75de28dea0b6172841d" PRIMARY KEY ("groupId", "userId")
        )`);
        await runner.query(`CREATE INDEX "IDX_187d573e43b2c2aa3960df20b7" ON "memberships"  ("userId")`);
        await runner.query(
            `CREATE UNIQUE INDEX "one_owner_per_group" ON "memberships"  ("groupId") WHERE role = 'owner'`,
        );
        await runner.query(`CREATE TABLE "messages" (
            "sessionId" uuid NOT NULL,
            "id" integer NOT NULL,
            "senderId" uuid NOT NULL,
            "clientId" text NOT NULL,
            "text" text NOT NULL,
            "sentAt" TIMESTAMP WITH TIME ZONE NOT NULL,
            CONSTRAINT "UQ_37be196ddc629099d5ce0a26f21" UNIQUE ("senderId", "sessionId", "clientId"),
            CONSTRAINT "CHK_d081119f76737d904c74e66d79" CHECK (char_length("text") BETWEEN 1 AND 1000),
            CONSTRAINT "PK_21ec945c2229ff09cd9a30ce5fa" PRIMARY KEY ("sessionId", "id")
        )`);
        await runner.query(`CREATE TABLE "participants" (
            "sessionId" uuid NOT NULL,
            "userId" uuid NOT NULL,
            "seniority" integer NOT NULL,
            "dropped" boolean NOT NULL DEFAULT false,
            "hiddenIds" text array NOT NULL DEFAULT '{}',
            "joinedAt" TIMESTAMP WITH TIME ZONE NOT NULL,
            CONSTRAINT "PK_5602d1e284166acb5effeaffcf5" PRIMARY KEY ("sessionId", "userId")
        )`);
        await runner.query(`CREATE TABLE "photos" (
            "id" uuid NOT NULL DEFAULT gen_random_uuid(),
            "userId" uuid NOT NULL,
            "jpeg" bytea NOT NULL,
            CONSTRAINT "UQ_74da4f305b050f7d27c73b04263" UNIQUE ("userId"),
            CONSTRAINT "PK_5220c45b8e32d49d767b9b3d725" PRIMARY KEY ("id")
        )`);
        await runner.query(`CREATE TABLE "rate_limits" (
            "key" text NOT NULL,
            "points" integer NOT NULL DEFAULT '0',
            "expire" bigint,
            CONSTRAINT "PK_8cb6aa4831e3e775ccf370521db" PRIMARY KEY ("key")
        )`);
        await runner.query(`CREATE TABLE "ratings" (
            "userId" uuid NOT NULL,
            "restaurantId" text NOT NULL,
            "stars" smallint NOT NULL,
            "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL,
            CONSTRAINT "CHK_e96e60da05ac31f78f56adcb30" CHECK (stars BETWEEN 1 AND 5),
            CONSTRAINT "PK_fcfd615865ad5e67bf9d2c6927e" PRIMARY KEY ("userId", "restaurantId")
        )`);
        await runner.query(`CREATE INDEX "IDX_4af3ac86baa03d9ef74f2c3a5c" ON "ratings"  ("restaurantId")`);
        await runner.query(`CREATE TABLE "removals" (
            "groupId" uuid NOT NULL,
            "userId" uuid NOT NULL,
            CONSTRAINT "PK_e4e16eddf25fb96d810921f4f3b" PRIMARY KEY ("groupId", "userId")
        )`);
        await runner.query(`CREATE INDEX "IDX_3a6029891e4931cdaef306d829" ON "removals"  ("userId")`);
        await runner.query(`CREATE TABLE "reports" (
            "id" uuid NOT NULL DEFAULT gen_random_uuid(),
            "reporterId" uuid NOT NULL,
            "reportedId" uuid NOT NULL,
            "reason" text NOT NULL,
            "displayName" text,
            "photoJpeg" bytea,
            "messageText" text,
            "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL,
            CONSTRAINT "CHK_650b56c4dd1122abbca3136732" CHECK (char_length("reason") BETWEEN 1 AND 500),
            CONSTRAINT "PK_d9013193989303580053c0b5ef6" PRIMARY KEY ("id")
        )`);
        await runner.query(`CREATE INDEX "IDX_546a6297a776c8413251354225" ON "reports"  ("createdAt")`);
        await runner.query(`CREATE TABLE "reset_codes" (
            "userId" uuid NOT NULL,
            "codeHash" text NOT NULL,
            "expiresAt" TIMESTAMP WITH TIME ZONE NOT NULL,
            CONSTRAINT "PK_46ee21d2af258e0b7b46ca605fe" PRIMARY KEY ("userId")
        )`);
        await runner.query(`CREATE TABLE "session_candidates" (
            "sessionId" uuid NOT NULL,
            "restaurantId" text NOT NULL,
            "order" smallint NOT NULL,
            CONSTRAINT "PK_a503c4d97f82316ab3b64bf6e5a" PRIMARY KEY ("sessionId", "restaurantId")
        )`);
        await runner.query(`CREATE TABLE "spent_nonces" (
            "hash" text NOT NULL,
            "expiresAt" TIMESTAMP WITH TIME ZONE NOT NULL,
            CONSTRAINT "PK_3cb00a2c1f2bcf4a2142f4d2c85" PRIMARY KEY ("hash")
        )`);
        await runner.query(`CREATE INDEX "IDX_a3299b889889fd26e477a94d8d" ON "spent_nonces"  ("expiresAt")`);
        await runner.query(`CREATE TABLE "swipes" (
            "sessionId" uuid NOT NULL,
            "userId" uuid NOT NULL,
            "clientId" text NOT NULL,
            "position" smallint NOT NULL,
            "restaurantId" text NOT NULL,
            "decision" text NOT NULL,
            "hide" boolean NOT NULL DEFAULT false,
            "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL,
            "undone" boolean NOT NULL DEFAULT false,
            "undoClientId" text,
            CONSTRAINT "CHK_c4c73f032b54b8a6f7e9066baa" CHECK ("decision" IN ('like', 'pass')),
            CONSTRAINT "PK_56e7b17385f7232c8df9d607b57" PRIMARY KEY ("sessionId", "userId", "clientId")
        )`);
        await runner.query(
            `CREATE UNIQUE INDEX "one_live_swipe_per_card" ON "swipes"  ("sessionId", "userId", "restaurantId") WHERE NOT undone`,
        );
        await runner.query(`ALTER TABLE "blocks" ADD CONSTRAINT "FK_ed8a33b2c1ac10922c2354f5cfc"
            FOREIGN KEY ("blockerId") REFERENCES "users"("id")`);
        await runner.query(`ALTER TABLE "blocks" ADD CONSTRAINT "FK_b87401da081a7153ec3bd1e6ab6"
            FOREIGN KEY ("blockedId") REFERENCES "users"("id")`);
        await runner.query(`ALTER TABLE "sign_ins" ADD CONSTRAINT "FK_f4334a00648ac7e585288ae9576"
            FOREIGN KEY ("userId") REFERENCES "users"("id")`);
        await runner.query(`ALTER TABLE "devices" ADD CONSTRAINT "FK_e8a5d59f0ac3040395f159507c6"
            FOREIGN KEY ("userId") REFERENCES "users"("id")`);
        await runner.query(`ALTER TABLE "devices" ADD CONSTRAINT "FK_e2de34afc2503c5efb55579c208"
            FOREIGN KEY ("signInId") REFERENCES "sign_ins"("id") ON DELETE CASCADE`);
        await runner.query(`ALTER TABLE "friendships" ADD CONSTRAINT "FK_4f47ed519abe1ced044af260420"
            FOREIGN KEY ("requesterId") REFERENCES "users"("id")`);
        await runner.query(`ALTER TABLE "friendships" ADD CONSTRAINT "FK_c6ee540bba37d2b09b12dddd282"
            FOREIGN KEY ("addresseeId") REFERENCES "users"("id")`);
        await runner.query(`ALTER TABLE "groups" ADD CONSTRAINT "FK_4d8d8897aef1c049336d8dde13f"
            FOREIGN KEY ("ownerId") REFERENCES "users"("id")`);
        await runner.query(`ALTER TABLE "hidden_restaurants" ADD CONSTRAINT "FK_3491c1aea93c538c585629f749d"
            FOREIGN KEY ("userId") REFERENCES "users"("id")`);
        await runner.query(`ALTER TABLE "hidden_restaurants" ADD CONSTRAINT "FK_380e024c7e1e2b7fcae20d315c2"
            FOREIGN KEY ("restaurantId") REFERENCES "restaurants"("id")`);
        await runner.query(`ALTER TABLE "invitations" ADD CONSTRAINT "FK_a704d320fc52f862c40d7787d69"
            FOREIGN KEY ("groupId") REFERENCES "groups"("id") ON DELETE CASCADE`);
        await runner.query(`ALTER TABLE "invitations" ADD CONSTRAINT "FK_f486f35d305965a473eaee90feb"
            FOREIGN KEY ("inviteeId") REFERENCES "users"("id")`);
        await runner.query(`ALTER TABLE "invitations" ADD CONSTRAINT "FK_925ca5a02bf01ec03252a3050fd"
            FOREIGN KEY ("inviterId") REFERENCES "users"("id")`);
        await runner.query(`ALTER TABLE "sessions" ADD CONSTRAINT "FK_ccfe13cce981f121134eea3c403"
            FOREIGN KEY ("groupId") REFERENCES "groups"("id") ON DELETE CASCADE`);
        await runner.query(`ALTER TABLE "sessions" ADD CONSTRAINT "FK_3d5155f50f52ffdb1b436c62197"
            FOREIGN KEY ("hostId") REFERENCES "users"("id")`);
        await runner.query(`ALTER TABLE "matches" ADD CONSTRAINT "FK_0c591766595b4ff33c99edebeb8"
            FOREIGN KEY ("sessionId") REFERENCES "sessions"("id") ON DELETE CASCADE`);
        await runner.query(`ALTER TABLE "memberships" ADD CONSTRAINT "FK_0cd1858e93877b2ef239d4cf92c"
            FOREIGN KEY ("groupId") REFERENCES "groups"("id") ON DELETE CASCADE`);
        await runner.query(`ALTER TABLE "memberships" ADD CONSTRAINT "FK_187d573e43b2c2aa3960df20b78"
            FOREIGN KEY ("userId") REFERENCES "users"("id")`);
        await runner.query(`ALTER TABLE "messages" ADD CONSTRAINT "FK_066163c46cda7e8187f96bc87a0"
            FOREIGN KEY ("sessionId") REFERENCES "sessions"("id") ON DELETE CASCADE`);
        await runner.query(`ALTER TABLE "participants" ADD CONSTRAINT "FK_64e28620b98e2db85f6734698a3"
            FOREIGN KEY ("sessionId") REFERENCES "sessions"("id") ON DELETE CASCADE`);
        await runner.query(`ALTER TABLE "photos" ADD CONSTRAINT "FK_74da4f305b050f7d27c73b04263"
            FOREIGN KEY ("userId") REFERENCES "users"("id")`);
        await runner.query(`ALTER TABLE "ratings" ADD CONSTRAINT "FK_4d0b0e3a4c4af854d225154ba40"
            FOREIGN KEY ("userId") REFERENCES "users"("id")`);
        await runner.query(`ALTER TABLE "ratings" ADD CONSTRAINT "FK_4af3ac86baa03d9ef74f2c3a5cd"
            FOREIGN KEY ("restaurantId") REFERENCES "restaurants"("id")`);
        await runner.query(`ALTER TABLE "removals" ADD CONSTRAINT "FK_51b8f81c264f69d13c007eed53d"
            FOREIGN KEY ("groupId") REFERENCES "groups"("id") ON DELETE CASCADE`);
        await runner.query(`ALTER TABLE "removals" ADD CONSTRAINT "FK_3a6029891e4931cdaef306d8294"
            FOREIGN KEY ("userId") REFERENCES "users"("id")`);
        await runner.query(`ALTER TABLE "reports" ADD CONSTRAINT "FK_4353be8309ce86650def2f8572d"
            FOREIGN KEY ("reporterId") REFERENCES "users"("id")`);
        await runner.query(`ALTER TABLE "reports" ADD CONSTRAINT "FK_2187132f0b93a2a956e10925679"
            FOREIGN KEY ("reportedId") REFERENCES "users"("id")`);
        await runner.query(`ALTER TABLE "reset_codes" ADD CONSTRAINT "FK_46ee21d2af258e0b7b46ca605fe"
            FOREIGN KEY ("userId") REFERENCES "users"("id")`);
        await runner.query(`ALTER TABLE "session_candidates" ADD CONSTRAINT "FK_c46d65e978346ba0b7b3de31ef3"
            FOREIGN KEY ("sessionId") REFERENCES "sessions"("id") ON DELETE CASCADE`);
        await runner.query(`ALTER TABLE "swipes" ADD CONSTRAINT "FK_5b1d08fc2c2e318f937336a73a0"
            FOREIGN KEY ("sessionId") REFERENCES "sessions"("id") ON DELETE CASCADE`);
    }

    async down(runner: QueryRunner): Promise<void> {
        await runner.query('DROP TABLE "area_names" CASCADE');
        await runner.query('DROP TABLE "users" CASCADE');
        await runner.query('DROP TABLE "blocks" CASCADE');
        await runner.query('DROP TABLE "dataset_edition" CASCADE');
        await runner.query('DROP TABLE "sign_ins" CASCADE');
        await runner.query('DROP TABLE "devices" CASCADE');
        await runner.query('DROP TABLE "friendships" CASCADE');
        await runner.query('DROP TABLE "groups" CASCADE');
        await runner.query('DROP TABLE "restaurants" CASCADE');
        await runner.query('DROP TABLE "hidden_restaurants" CASCADE');
        await runner.query('DROP TABLE "invitations" CASCADE');
        await runner.query('DROP TABLE "sessions" CASCADE');
        await runner.query('DROP TABLE "matches" CASCADE');
        await runner.query('DROP TABLE "memberships" CASCADE');
        await runner.query('DROP TABLE "messages" CASCADE');
        await runner.query('DROP TABLE "participants" CASCADE');
        await runner.query('DROP TABLE "photos" CASCADE');
        await runner.query('DROP TABLE "rate_limits" CASCADE');
        await runner.query('DROP TABLE "ratings" CASCADE');
        await runner.query('DROP TABLE "removals" CASCADE');
        await runner.query('DROP TABLE "reports" CASCADE');
        await runner.query('DROP TABLE "reset_codes" CASCADE');
        await runner.query('DROP TABLE "session_candidates" CASCADE');
        await runner.query('DROP TABLE "spent_nonces" CASCADE');
        await runner.query('DROP TABLE "swipes" CASCADE');
    }
}
