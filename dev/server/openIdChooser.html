<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Local ID</title>
        <link rel="icon" href="data:," />
        <style>
            body {
                max-width: 360px;
                margin: 32px auto;
                padding: 0 24px;
                background: white;
                color: #1b212b;
                font:
                    16px/1.4 system-ui,
                    sans-serif;
            }
            button {
                width: 100%;
                height: 48px;
                margin-top: 12px;
                border: 0;
                border-radius: 8px;
                background: #27457a;
                color: white;
                font: inherit;
                cursor: pointer;
            }
        </style>
    </head>
    <body>
        <main>
            <h1>Local ID</h1>
            <p>This OpenID provider runs only in development. Choose who to be.</p>
            <form method="post">
                <button name="account" value="Sam">Continue as Sam</button>
                <button name="account" value="Tess">Continue as Tess</button>
            </form>
        </main>
    </body>
</html>
