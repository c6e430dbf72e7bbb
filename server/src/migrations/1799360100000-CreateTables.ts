import type {MigrationInterface, QueryRunner} from 'typeorm';

export default class CreateTables1799360100000 implements MigrationInterface {
    async up(runner: QueryRunner): Promise<void> {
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
            CONSTRAINT "UQ_be2c2fcf4f939e5ec445ebf83dd" UNIQUE ("authSubject"),
            CONSTRAINT "PK_a3ffb1c0c8416b9fc6f907b7433" PRIMARY KEY ("id")
        )`);
        await runner.query(`CREATE TABLE "blocks" (
            "blockerId" uuid NOT NULL,
            "blockedId" uuid NOT NULL,
            "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL,
            CONSTRAINT "PK_4abe7bad89347a663fc8f428d0d" PRIMARY KEY ("blockerId", "blockedId")
        )`);
        await runner.query(`CREATE TABLE "devices" (
            "token" text NOT NULL,
            "userId" uuid NOT NULL,
            "platform" text NOT NULL,
            "model" text NOT NULL,
            "appVersion" text NOT NULL,
            CONSTRAINT "PK_653b03d2083d8c66240b8df066e" PRIMARY KEY ("token")
        )`);
        await runner.query(`CREATE INDEX "IDX_e8a5d59f0ac3040395f159507c" ON "devices"  ("userId")`);
        await runner.query(`CREATE TABLE "groups" (
            "id" uuid NOT NULL DEFAULT gen_random_uuid(),
            "name" text NOT NULL,
            "ownerId" uuid NOT NULL,
            "inviteCode" text NOT NULL,
            "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL,
            CONSTRAINT "UQ_fbd67f706b662e3156ee502116b" UNIQUE ("inviteCode"),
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
            CONSTRAINT "PK_e2133a72eb1cc8f588f7b503e68" PRIMARY KEY ("id")
        )`);
        await runner.query(`CREATE TABLE "hidden_restaurants" (
            "userId" uuid NOT NULL,
            "restaurantId" text NOT NULL,
            "hiddenAt" TIMESTAMP WITH TIME ZONE NOT NULL,
            CONSTRAINT "PK_c30f3a96bbe305c8a334fa824ce" PRIMARY KEY ("userId", "restaurantId")
        )`);
        await runner.query(`CREATE TABLE "sessions" (
            "id" uuid NOT NULL DEFAULT gen_random_uuid(),
            "groupId" uuid NOT NULL,
            "hostId" uuid NOT NULL,
            "status" text NOT NULL,
            "version" integer NOT NULL DEFAULT '0',
            "areaKind" text NOT NULL,
            "areaLabel" text NOT NULL,
            "centerLat" double precision NOT NULL,
            "centerLon" double precision NOT NULL,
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
            "decidedRestaurantId" text,
            "decidedAt" TIMESTAMP WITH TIME ZONE,
            "startedAt" TIMESTAMP WITH TIME ZONE NOT NULL,
            "endedAt" TIMESTAMP WITH TIME ZONE,
            CONSTRAINT "PK_3238ef96f18b355b671619111bc" PRIMARY KEY ("id")
        )`);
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
        await runner.query(`CREATE TABLE "memberships" (
            "groupId" uuid NOT NULL,
            "userId" uuid NOT NULL,
            "joinedAt" TIMESTAMP WITH TIME ZONE NOT NULL,
            "role" text NOT NULL,
            CONSTRAINT "PK_1b73e5ee75de28dea0b6172841d" PRIMARY KEY ("groupId", "userId")
        )`);
        await runner.query(`CREATE INDEX "IDX_187d573e43b2c2aa3960df20b7" ON "memberships"  ("userId")`);
        await runner.query(`CREATE TABLE "messages" (
            "sessionId" uuid NOT NULL,
            "id" integer NOT NULL,
            "senderId" uuid NOT NULL,
            "clientId" text NOT NULL,
            "text" text NOT NULL,
            "sentAt" TIMESTAMP WITH TIME ZONE NOT NULL,
            CONSTRAINT "UQ_37be196ddc629099d5ce0a26f21" UNIQUE ("senderId", "sessionId", "clientId"),
            CONSTRAINT "PK_21ec945c2229ff09cd9a30ce5fa" PRIMARY KEY ("sessionId", "id")
        )`);
        await runner.query(`CREATE TABLE "participants" (
            "sessionId" uuid NOT NULL,
            "userId" uuid NOT NULL,
            "seniority" integer NOT NULL,
            "dropped" boolean NOT NULL DEFAULT false,
            CONSTRAINT "PK_5602d1e284166acb5effeaffcf5" PRIMARY KEY ("sessionId", "userId")
        )`);
        await runner.query(`CREATE TABLE "ratings" (
            "userId" uuid NOT NULL,
            "restaurantId" text NOT NULL,
            "stars" smallint NOT NULL,
            "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL,
            CONSTRAINT "PK_fcfd615865ad5e67bf9d2c6927e" PRIMARY KEY ("userId", "restaurantId")
        )`);
        await runner.query(`CREATE INDEX "IDX_4af3ac86baa03d9ef74f2c3a5c" ON "ratings"  ("restaurantId")`);
        await runner.query(`CREATE TABLE "session_candidates" (
            "sessionId" uuid NOT NULL,
            "restaurantId" text NOT NULL,
            "order" smallint NOT NULL,
            CONSTRAINT "PK_a503c4d97f82316ab3b64bf6e5a" PRIMARY KEY ("sessionId", "restaurantId")
        )`);
        await runner.query(`CREATE TABLE "swipes" (
            "sessionId" uuid NOT NULL,
            "userId" uuid NOT NULL,
            "clientId" text NOT NULL,
            "restaurantId" text NOT NULL,
            "decision" text NOT NULL,
            "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL,
            "undone" boolean NOT NULL DEFAULT false,
            CONSTRAINT "PK_56e7b17385f7232c8df9d607b57" PRIMARY KEY ("sessionId", "userId", "clientId")
        )`);
        await runner.query(
            `CREATE UNIQUE INDEX "one_live_swipe_per_card" ON "swipes"  ("sessionId", "userId", "restaurantId") WHERE NOT undone`,
        );
        await runner.query(`ALTER TABLE "blocks" ADD CONSTRAINT "FK_ed8a33b2c1ac10922c2354f5cfc"
            FOREIGN KEY ("blockerId") REFERENCES "users"("id")`);
        await runner.query(`ALTER TABLE "blocks" ADD CONSTRAINT "FK_b87401da081a7153ec3bd1e6ab6"
            FOREIGN KEY ("blockedId") REFERENCES "users"("id")`);
        await runner.query(`ALTER TABLE "devices" ADD CONSTRAINT "FK_e8a5d59f0ac3040395f159507c6"
            FOREIGN KEY ("userId") REFERENCES "users"("id")`);
        await runner.query(`ALTER TABLE "groups" ADD CONSTRAINT "FK_4d8d8897aef1c049336d8dde13f"
            FOREIGN KEY ("ownerId") REFERENCES "users"("id")`);
        await runner.query(`ALTER TABLE "hidden_restaurants" ADD CONSTRAINT "FK_3491c1aea93c538c585629f749d"
            FOREIGN KEY ("userId") REFERENCES "users"("id")`);
        await runner.query(`ALTER TABLE "hidden_restaurants" ADD CONSTRAINT "FK_380e024c7e1e2b7fcae20d315c2"
            FOREIGN KEY ("restaurantId") REFERENCES "restaurants"("id")`);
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
        await runner.query(`ALTER TABLE "ratings" ADD CONSTRAINT "FK_4d0b0e3a4c4af854d225154ba40"
            FOREIGN KEY ("userId") REFERENCES "users"("id")`);
        await runner.query(`ALTER TABLE "ratings" ADD CONSTRAINT "FK_4af3ac86baa03d9ef74f2c3a5cd"
            FOREIGN KEY ("restaurantId") REFERENCES "restaurants"("id")`);
        await runner.query(`ALTER TABLE "session_candidates" ADD CONSTRAINT "FK_c46d65e978346ba0b7b3de31ef3"
            FOREIGN KEY ("sessionId") REFERENCES "sessions"("id") ON DELETE CASCADE`);
        await runner.query(`ALTER TABLE "swipes" ADD CONSTRAINT "FK_5b1d08fc2c2e318f937336a73a0"
            FOREIGN KEY ("sessionId") REFERENCES "sessions"("id") ON DELETE CASCADE`);
    }

    async down(runner: QueryRunner): Promise<void> {
        await runner.query('DROP TABLE "users" CASCADE');
        await runner.query('DROP TABLE "blocks" CASCADE');
        await runner.query('DROP TABLE "devices" CASCADE');
        await runner.query('DROP TABLE "groups" CASCADE');
        await runner.query('DROP TABLE "restaurants" CASCADE');
        await runner.query('DROP TABLE "hidden_restaurants" CASCADE');
        await runner.query('DROP TABLE "sessions" CASCADE');
        await runner.query('DROP TABLE "matches" CASCADE');
        await runner.query('DROP TABLE "memberships" CASCADE');
        await runner.query('DROP TABLE "messages" CASCADE');
        await runner.query('DROP TABLE "participants" CASCADE');
        await runner.query('DROP TABLE "ratings" CASCADE');
        await runner.query('DROP TABLE "session_candidates" CASCADE');
        await runner.query('DROP TABLE "swipes" CASCADE');
    }
}
